import type { EarnedLetter, LetterTrigger, TemplateNumber } from '../domain/letters';
import { translate } from '.';

interface LetterFacts extends Pick<EarnedLetter, 'weekCount'> {
  roomName: string;
  planTitle: string;
  stepCount: number;
}

export function composeLetter(
  trigger: LetterTrigger,
  templateNumber: TemplateNumber,
  { roomName, planTitle, stepCount, weekCount }: LetterFacts,
): { title: string; body: string } {
  const template = `letterTemplates.${trigger}.${templateNumber}` as const;
  const values = {
    room: roomName,
    chore: planTitle,
    steps: translate('common.steps', { count: stepCount }),
    weeks: weekCount && translate(`letters.weekCounts.${weekCount}`),
  };
  return {
    title: translate(`${template}.title`, values),
    body: [
      translate(`${template}.opening`, values),
      translate(`${template}.middle`, values),
      translate(`${template}.closing`, values),
    ].join('\n'),
  };
}
