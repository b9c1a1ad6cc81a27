import { useTranslation } from 'react-i18next';

import type { HeadphonesInput, HeadphonesProgress } from '@/diagnostics/audio/headphonesStep';

import { ActionPanel } from '../common/ActionPanel';
import { Button } from '../common/Button';
import { WrappingRow } from '../common/WrappingRow';
import { Hint } from '../runner/Hint';
import type { StepViewProps } from '../runner/stepPresentation';

import { HeadphonesDrawing } from './HeadphonesDrawing';

type HeadphonesProps = StepViewProps<HeadphonesProgress, HeadphonesInput>;

export function HeadphonesView({ progress }: HeadphonesProps) {
  const { t } = useTranslation();
  const kind = progress?.kind ?? 'unplugged';
  return (
    <>
      <HeadphonesDrawing kind={kind} />
      {kind !== 'unplugged' && (
        <Hint icon="headset-outline" color="accent" text={t(`audio.headphones.hints.${kind}`)} />
      )}
    </>
  );
}

export function HeadphonesActions({ progress, sendTap }: HeadphonesProps) {
  const { t } = useTranslation();
  if (progress?.kind !== 'unplugged') return null;
  const inputs: HeadphonesInput[] = ['noHeadphones', 'pluggedIn'];
  if (progress.isPortUnknown) inputs.push('noPort');
  return (
    <ActionPanel icon="headset-outline" title={t('audio.headphones.waiting')}>
      <WrappingRow>
        {inputs.map(input => (
          <Button
            key={input}
            variant="answer"
            label={t(`audio.headphones.${input}`)}
            onPress={() => sendTap(input)}
          />
        ))}
      </WrappingRow>
    </ActionPanel>
  );
}
