import type { TouchPoint } from './touches';

/** A second point in fewer events than this is a brush of the hand. */
const MIN_SUSPECT_EVENT_COUNT = 3;

/** Tells the points of a dragging finger from stray ones. */
export class TouchTracker {
  points: readonly TouchPoint[] = [];
  private multiPointEventCount = 0;

  /** Whether further points have appeared beside the one finger that the grid needs. */
  get hasExtraPoints(): boolean {
    return this.multiPointEventCount >= MIN_SUSPECT_EVENT_COUNT;
  }

  /** Returns the points that may fill cells: both ends of each move, and taps until `hasExtraPoints`. */
  addEvent(points: readonly TouchPoint[]): readonly TouchPoint[] {
    const previousPoints = this.points;
    this.points = points;
    if (points.length > 1) this.multiPointEventCount += 1;
    else if (!this.hasExtraPoints) return points;

    return points.flatMap(point => {
      const start = previousPoints.find(({ id }) => id === point.id);
      const hasMoved = start !== undefined && (start.x !== point.x || start.y !== point.y);
      return hasMoved ? [start, point] : [];
    });
  }
}
