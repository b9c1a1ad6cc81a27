import { readFileSync } from 'node:fs';

import { parse } from 'papaparse';

import {
  appendSample,
  MOTION_SENSORS,
  type MotionSamples,
} from '@/diagnostics/sensors/motion/motionSamples';
import { mapAxes } from '@/diagnostics/sensors/vector';

const TIME_FIELD = 'timestampSec';
const AXIS_FIELDS = {
  accelerometer: mapAxes(axis => `acceleration${axis.toUpperCase()}G`),
  gyroscope: mapAxes(axis => `rotationRate${axis.toUpperCase()}Dps`),
  compass: mapAxes(axis => `magneticField${axis.toUpperCase()}Ut`),
};

interface Row {
  /** From 1, as in a spreadsheet. */
  rowNumber: number;
  cells: string[];
}

/** Leaves out empty rows. */
function parseRows(content: string): Row[] {
  const { data, errors } = parse<string[]>(content.replace(/\r\n?/g, '\n'), {
    delimiter: parse(content, { preview: 1, skipEmptyLines: true }).meta.delimiter,
  });
  const [error] = errors;
  if (error !== undefined) throw new Error(`row ${(error.row ?? 0) + 1}: ${error.message}`);
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(cell => cell.trim()) }))
    .filter(({ cells }) => cells.some(cell => cell !== ''));
}

function findColumnIndex({ rowNumber, cells }: Row, field: string): number {
  const isMatch = (cell: string) => cell.toLowerCase() === field.toLowerCase();
  const matchCount = cells.filter(isMatch).length;
  if (matchCount !== 1) {
    throw new Error(`row ${rowNumber}: expected 1 column named ${field}, found ${matchCount}`);
  }
  return cells.findIndex(isMatch);
}

/** Accepts a decimal comma, which spreadsheets write together with semicolons. */
function readNumber(header: Row, { rowNumber, cells }: Row, field: string): number {
  const text = cells[findColumnIndex(header, field)] ?? '';
  const value = Number(text.replace(',', '.'));
  if (text === '' || !Number.isFinite(value)) {
    throw new Error(`row ${rowNumber}: ${field} must be a number, found "${text}"`);
  }
  return value;
}

export function parseMotionCsv(content: string): MotionSamples {
  const [header, ...rows] = parseRows(content);
  if (header === undefined || rows.length === 0) {
    throw new Error('expected a header row and at least 1 row of samples');
  }

  const samples: MotionSamples = { accelerometer: [], gyroscope: [], compass: [] };
  let previousSec = -Infinity;
  for (const row of rows) {
    const { rowNumber, cells } = row;
    const timestampSec = readNumber(header, row, TIME_FIELD);
    if (cells.slice(header.cells.length).some(cell => cell !== '')) {
      throw new Error(
        `row ${rowNumber}: expected ${header.cells.length} fields, found ${cells.length}`
      );
    }
    if (timestampSec < previousSec) {
      throw new Error(
        `row ${rowNumber}: ${TIME_FIELD} falls from ${previousSec} to ${timestampSec}`
      );
    }
    previousSec = timestampSec;
    for (const sensor of MOTION_SENSORS) {
      const vector = mapAxes(axis => readNumber(header, row, AXIS_FIELDS[sensor][axis]));
      appendSample(samples[sensor], { ...vector, timestampSec });
    }
  }
  return samples;
}

export function readMotionRecording(filePath: string): MotionSamples {
  return parseMotionCsv(readFileSync(filePath, 'utf8'));
}
