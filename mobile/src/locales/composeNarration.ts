import { getCurrentTask, type CurrentTask, type SessionPosition } from '../domain/currentTask';
import { selectEncouragement } from '../domain/encouragement';
import type { Narration } from '../domain/sound';
import { translate } from '.';
import { encouragement } from './en';

/** The `completed` lines are not spoken, because the sound stops when the session ends. */
const SPOKEN_ENCOURAGEMENTS = (
  ['next', 'halfway', 'last', 'skipped', 'substep', 'oneMinute', 'first'] as const
).flatMap((category) => Object.values(encouragement[category]));

export function getTaskText(task: CurrentTask): string {
  if (task.type === 'substep') return task.text;
  return task.type === 'oneMinute' ? translate('session.oneMinute') : task.step.text;
}

export function composeNarration(session: SessionPosition & { startedAt: number }): Narration {
  const task = getCurrentTask(session);
  const { steps } = session;
  const stepsFromCurrent = [...steps.slice(task.stepIndex), ...steps.slice(0, task.stepIndex)];
  return {
    text: getTaskText(task),
    encouragement: translate(`encouragement.${selectEncouragement(session)}`),
    prefetchTexts: [
      ...stepsFromCurrent.flatMap(({ text, substeps = [] }) => [text, ...substeps]),
      translate('session.oneMinute'),
      ...SPOKEN_ENCOURAGEMENTS,
    ],
  };
}
