import type { Services } from '@/services/services';
import { observeUntil } from '@/utils/async';
import { readWithRetries } from '@/utils/polling';

import { readKnownComponents } from '../capabilities/knownComponents';
import type { Step, StepContext } from '../runner/step';
import type { Verdict } from '../runner/verdict';

import { waitForAccessories } from './accessories';
import { runAtVolume } from './runAtVolume';

/** Clearly audible, and safe in the ear. */
const HEADPHONE_VOLUME = 0.35;

/** One read a second. A USB adapter takes a few seconds to enumerate. */
const MAX_ROUTE_READ_COUNT = 6;

/** The headphones or a passive USB adapter can be the cause, so the user decides. */
const UNDETECTED_PLUG_PROMPT: Verdict = { status: 'suspect', reason: 'headphones_not_recognized' };

export type HeadphonesProgress =
  | { kind: 'unplugged'; isPortUnknown: boolean }
  | { kind: 'detecting' | 'left' | 'right' | 'played' };

export type HeadphonesInput = 'pluggedIn' | 'noHeadphones' | 'noPort';

type Context = StepContext<HeadphonesProgress, HeadphonesInput>;

async function hasHeadphones({ audioLoopback }: Services): Promise<boolean> {
  return (await audioLoopback.listAccessories()).includes('wired');
}

function waitForHeadphones({ audioLoopback }: Services, signal: AbortSignal): Promise<boolean> {
  return waitForAccessories(audioLoopback, signal, accessories => accessories.includes('wired'));
}

/** Checks the route before each tone, which would otherwise come from the loudspeaker. */
async function playChannels(
  { services, reportProgress, reportVerdict }: Context,
  signal: AbortSignal
) {
  await runAtVolume(services.volume, HEADPHONE_VOLUME, async () => {
    for (const channel of ['left', 'right'] as const) {
      if (!(await hasHeadphones(services))) {
        reportVerdict('headphones', UNDETECTED_PLUG_PROMPT);
        return;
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
  if (firstEvent === 'noPort')
    return { status: 'unsupported', method: 'manual', reason: 'declared_absent' };
  if (firstEvent === 'noHeadphones') return { status: 'skipped', reason: 'no_headphones' };

  reportProgress({ kind: 'detecting' });
  const readRoute = () => hasHeadphones(services);
  const isConnected = await readWithRetries(readRoute, Boolean, signal, MAX_ROUTE_READ_COUNT);
  if (!isConnected) {
    reportProgress({ kind: 'unplugged', isPortUnknown });
    return UNDETECTED_PLUG_PROMPT;
  }
  return {
    status: 'question',
    measured: { areHeadphonesDetected: true },
    playStimulus: promptSignal => playChannels(context, promptSignal),
  };
}

export const headphonesStep: Step<HeadphonesProgress, HeadphonesInput> = {
  id: 'headphones',
  stage: 'accessories',
  getInstruction: () => 'connectHeadphones',
  runProcedure: async context =>
    context.reportVerdict('headphones', await detectHeadphones(context)),
};
