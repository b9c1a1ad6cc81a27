import { getSpotRadiusPx, type PictureDefect } from './pictureDefects';
import { FRAME_SIZE, ROLL_SLOPE, TORCH_GAIN, type DeadPattern, type Shot } from './renderLuma';
import { SCENES, type Shape } from './scenes';

const { width: WIDTH, height: HEIGHT } = FRAME_SIZE;

function drawShape({ kind, color, bounds: [left, top, width, height] }: Shape): string {
  const radii = kind === 'ellipse' ? `rx="${width / 2}" ry="${height / 2}"` : '';
  return `<rect x="${left}" y="${top}" width="${width}" height="${height}" ${radii} fill="${color}"/>`;
}

function drawFill(color: string, opacity = 1): string {
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="${color}" opacity="${opacity}"/>`;
}

function drawDefect(defect: PictureDefect): string {
  if (defect.kind === 'spot') {
    const radius = getSpotRadiusPx(defect, FRAME_SIZE);
    return `<circle cx="${defect.x * WIDTH}" cy="${defect.y * HEIGHT}" r="${radius}" opacity="${defect.opacity}"/>`;
  }
  const { direction, starts, thickness, level, opacity } = defect;
  const lines = starts.map(start =>
    direction === 'rows' ? `M0 ${start}h1v${thickness}H0z` : `M${start} 0v1h${thickness}V0z`
  );
  return `<path transform="scale(${WIDTH} ${HEIGHT})" d="${lines.join('')}" fill="rgb(${level},${level},${level})" opacity="${opacity}"/>`;
}

function drawShot(shot: Shot): string {
  const transform = `translate(${WIDTH / 2} ${HEIGHT / 2}) scale(${WIDTH / shot.fieldOfViewDeg}) translate(${-shot.yawDeg} ${-shot.pitchDeg}) matrix(1 ${ROLL_SLOPE} 0 1 0 0)`;
  const scene = `<g transform="${transform}">${SCENES[shot.scene].map(drawShape).join('')}</g>`;
  const deviation = (shot.blurRadiusFraction * HEIGHT) / Math.sqrt(3);
  return [
    deviation === 0
      ? scene
      : `<filter id="blur"><feGaussianBlur stdDeviation="${deviation}"/></filter><g filter="url(#blur)">${scene}</g>`,
    shot.isTorchLit ? drawFill('white', TORCH_GAIN - 1) : '',
    ...shot.defects.map(drawDefect),
  ].join('');
}

/** The color picture of what `renderLuma` gives as luma. */
export function renderSvg(picture: Shot | DeadPattern): string {
  const deadColor = picture === 'black' ? 'black' : 'gray';
  const content = typeof picture === 'string' ? drawFill(deadColor) : drawShot(picture);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" preserveAspectRatio="xMidYMid slice">${content}</svg>`;
}
