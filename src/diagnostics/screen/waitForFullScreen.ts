import { waitForPrecondition } from '../common/waitForPrecondition';
import type { StepContext } from '../runner/step';

/** In a window, a screen test would cover only a part of the screen. */
export function waitForFullScreen(context: StepContext): Promise<boolean> {
  return waitForPrecondition(context, async () =>
    (await context.services.screen.isAppFullScreen())
      ? null
      : { status: 'blocked', reason: 'app_in_window' }
  );
}
