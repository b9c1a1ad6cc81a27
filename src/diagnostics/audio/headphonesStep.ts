import type { Services } from '@/services/services';
import { observeUntil, raceWithTimeout } from '@/utils/async';

import { readKnownComponents } from '../capabilities/knownComponents';
import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { waitForAccessories } from './accessories';
import { runAtVolume } from './runAtVolume';

/** Clearly audible, and safe in the ear. */
const HEADPHONE_VOLUME = 0.35;

/** A USB adapter takes a few seconds to enumerate. */
const ROUTE_CHANGE_TIMEOUT_MS = 5000;

export type HeadphonesProgress =
  | { kind: 'unplugged'; isPortUnknown: boolean }
  | { kind: 'detecting' | 'left' | 'right' | 'played' };

export type HeadphonesInput = 'pluggedIn' | 'noHeadphones' | 'noPort';

type Context = StepContext<HeadphonesProgress, HeadphonesInput>;

function waitForHeadphones({ audioLoopback }: Services, signal: AbortSignal): Promise<boolean> {
  return waitForAccessories(audioLoopback, signal, accessories => accessories.includes('wired'));
}

/** Checks the route before each tone, which would otherwise come from the loudspeaker. */
async function playChannels({ services, reportProgress }: Context, signal: AbortSignal) {
  await runAtVolume(services.volume, HEADPHONE_VOLUME, async () => {
    for (const channel of ['left', 'right'] as const) {
      if (!(await services.audioLoopback.listAccessories()).includes('wired')) {
        throw new Error(`wired route was lost before the ${channel} channel played`);
      }
      reportProgress({ kind: channel });
      await services.audioPlayer.playTone(channel, signal);
    }
  }).finally(() => reportProgress({ kind: 'played' }));
}

async function detectHeadphones(context: Context): Promise<Verdict> {
  const { services, signal, reportProgress } = context;
  const isPortUnknown = (await readKnownComponents(services.device)).headphones !== true;
  reportProgress({ kind: 'unplugged', isPortUnknown });

  const connection = waitForHeadphones(services, signal);
  const input = observeUntil(context.subscribeToInput, signal, () => true);
  const firstEvent = await context.waitUntimed(Promise.race([connection, input]));
  if (firstEvent === 'noPort') return { status: 'unsupported' };
  if (firstEvent === 'noHeadphones') return { status: 'skipped', reason: 'no_headphones' };

  reportProgress({ kind: 'detecting' });
  const isConnected = await raceWithTimeout(connection, ROUTE_CHANGE_TIMEOUT_MS);
  if (isConnected === null) {
    reportProgress({ kind: 'unplugged', isPortUnknown });
    return { status: 'fail', reason: 'headphones_not_recognized' };
  }
  return {
    status: 'inconclusive',
    measured: { areHeadphonesDetected: isConnected },
    runDemonstration: promptSignal => playChannels(context, promptSignal),
  };
}

export const headphonesStep: Step<HeadphonesProgress, HeadphonesInput> = {
  id: 'headphones',
  testKeys: ['headphones'],
  runProcedure: async context => ({ headphones: await detectHeadphones(context) }),
};
