import { useState, type ReactElement } from 'react';

import type { PlanReport } from '../../actions/plans';
import { ChipGroup, ErrorText, Text, TextField, useToast } from '../../components/ui';
import type { Plan } from '../../db/plans';
import { LIMITS } from '../../domain/limits';
import { useReportPlan } from '../../hooks/plans';
import { translate } from '../../locales';
import { getTextErrorMessage } from '../../locales/format';
import { FormSheet } from './FormSheet';

type ReportSheetProps = { isOpen: boolean; onClose: () => void; plan: Plan };

const REASONS: PlanReport['reason'][] = ['unsafe', 'offensive', 'unhelpful', 'other'];

export function ReportSheet({ plan, ...sheetProps }: ReportSheetProps): ReactElement {
  const reportPlan = useReportPlan();
  const showToast = useToast();
  const [reason, setReason] = useState<PlanReport['reason'] | null>(null);
  const [comment, setComment] = useState('');
  const commentError = getTextErrorMessage(comment, LIMITS.reportComment, '');

  async function sendReport(report: PlanReport): Promise<void> {
    await reportPlan(plan, report);
    showToast(translate('planPreview.report.sent'));
  }

  return (
    <FormSheet
      {...sheetProps}
      title={translate('planPreview.report.title')}
      submitLabel={translate('planPreview.report.submit')}
      hasUnsavedChanges={comment !== ''}
      onSubmit={reason === null || commentError ? null : () => sendReport({ reason, comment })}
    >
      {(shouldShowErrors) => (
        <>
          <Text tone="secondary">{translate('planPreview.report.message')}</Text>
          <ChipGroup
            label={translate('planPreview.report.reasonLabel')}
            options={REASONS.map((value) => ({
              value,
              label: translate(`planPreview.report.${value}`),
            }))}
            value={reason}
            onChange={setReason}
          />
          {shouldShowErrors && reason === null && (
            <ErrorText message={translate('planPreview.report.reasonRequired')} />
          )}
          <TextField
            label={translate('planPreview.report.commentLabel')}
            value={comment}
            onChangeText={setComment}
            error={commentError}
            multiline
          />
        </>
      )}
    </FormSheet>
  );
}
