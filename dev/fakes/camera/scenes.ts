import { createRandom } from '../../random';

/** In degrees from the centre of the sweep, with y pointing down. */
type Bounds = readonly [left: number, top: number, width: number, height: number];

export interface Shape {
  kind: 'rect' | 'ellipse';
  /** As `#rrggbb`. */
  color: string;
  bounds: Bounds;
}

/** Covers the widest lens over the whole sweep. */
export const SCENE_BOUNDS: Bounds = [-100, -48, 200, 96];

function createShapes(kind: Shape['kind'], color: string, ...boundsList: Bounds[]): Shape[] {
  return boundsList.map(bounds => ({ kind, color, bounds }));
}

function createBackground(color: string): Shape[] {
  return createShapes('rect', color, [-110, -60, 220, 120]);
}

function createBooks(top: number): Shape[] {
  const random = createRandom(top);
  const bookColors = ['#D9574A', '#F2C14E', '#4F86C6', '#F4F1EA', '#2E7D66'];
  return Array.from({ length: 8 }).flatMap((_, index) => {
    const color = bookColors[Math.floor(random.nextUniform() * bookColors.length)] ?? '#FFFFFF';
    const gap = 1 + 2.5 * random.nextUniform();
    return createShapes('rect', color, [-47 + 2.6 * index, top + gap, 2.2, 9 - gap]);
  });
}

const ROOM = Object.values({
  wall: createBackground('#C9C2B4'),
  floor: createShapes('rect', '#A47B56', [-110, 18, 220, 42]),
  rug: createShapes('ellipse', '#7C93A8', [-30, 25, 76, 16]),
  door: createShapes('rect', '#8B6B4E', [-84, -28, 20, 46]),
  doorHandle: createShapes('ellipse', '#F2C14E', [-68, -5, 2.5, 2.5]),
  bookcase: createShapes('rect', '#5B4232', [-49, -22, 24, 43]),
  books: [-21, -11, -1, 9].flatMap(createBooks),
  windowFrame: createShapes('rect', '#F4F1EA', [-15, -27, 30, 24]),
  windowPanes: createShapes('rect', '#9CCBF0', [-13.5, -25.5, 13, 21], [0.5, -25.5, 13, 21]),
  trees: createShapes('ellipse', '#5E9E6E', [-12, -13, 9, 8.5], [3, -11, 7, 6.5]),
  sofa: createShapes('rect', '#4B5FA0', [-18, 1, 36, 20]),
  sofaSeats: createShapes('rect', '#6479BE', [-16, 11, 15.5, 6], [0.5, 11, 15.5, 6]),
  cushions: createShapes('ellipse', '#F2C14E', [-14, 3, 9, 8], [6, 3, 9, 8]),
  clock: createShapes('ellipse', '#33243A', [21, -24, 8, 8]),
  leaves: createShapes('ellipse', '#2E7D66', [21, -3, 5, 15], [25, -9, 5, 21], [29, -1, 5, 13]),
  pot: createShapes('rect', '#D9574A', [23.5, 11, 8, 10]),
  sideboard: createShapes('rect', '#EDE6D8', [39, 7, 36, 14]),
  drawers: createShapes('rect', '#B59B78', [41, 9, 15, 9], [58, 9, 15, 9]),
  television: createShapes('rect', '#22252E', [44, -11, 26, 15], [54, 4, 6, 3]),
  painting: createShapes('rect', '#C0607A', [80, -22, 12, 16]),
}).flat();

const PERSON = Object.values({
  hair: createShapes('ellipse', '#33243A', [-13, -19, 26, 30]),
  shoulders: createShapes('ellipse', '#3B2F80', [-23, 15, 46, 44]),
  neck: createShapes('ellipse', '#C08462', [-4.5, 5, 9, 15]),
  face: createShapes('ellipse', '#DBA07A', [-9.5, -13, 19, 24]),
  eyes: createShapes('ellipse', '#33243A', [-4.6, -3, 1.6, 2], [3, -3, 1.6, 2]),
  mouth: createShapes('ellipse', '#A8504A', [-3, 4.5, 6, 1.8]),
}).flat();

const CORRIDOR = Object.values({
  walls: createBackground('#BDB8AC'),
  middleWalls: createShapes('rect', '#A19C91', [-24, -22, 48, 44]),
  farWalls: createShapes('rect', '#858177', [-13, -13, 26, 26]),
  unlitEnd: createShapes('rect', '#2A2926', [-4.5, -5, 9, 10]),
  doors: createShapes('rect', '#8B6B4E', [-34, -14, 6, 42], [16, -9, 4, 27]),
  lamps: createShapes('ellipse', '#FFF3CF', [-4, -19, 8, 2], [-2, -10, 4, 1]),
}).flat();

function createCobbles(): Shape[] {
  const random = createRandom(1);
  const [left, top, width, height] = SCENE_BOUNDS;
  const pitch = 2.5;
  const shapes = createBackground('#4A4742');
  for (let y = top; y < top + height; y += pitch) {
    for (let x = left + pitch * random.nextUniform(); x < left + width; x += pitch) {
      const color = `#${Math.round(110 + 90 * random.nextUniform())
        .toString(16)
        .repeat(3)}`;
      shapes.push(...createShapes('ellipse', color, [x, y + random.nextUniform(), pitch, pitch]));
    }
  }
  return shapes;
}

/** Each scene is a list of shapes, from the back to the front. */
export const SCENES = {
  room: ROOM,
  portrait: [...ROOM, ...PERSON],
  corridor: CORRIDOR,
  cobbles: createCobbles(),
  plainWall: createBackground('#C9C2B4'),
};

export type SceneId = keyof typeof SCENES;
