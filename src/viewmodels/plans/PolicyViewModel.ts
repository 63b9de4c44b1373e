import { useMemo, useState } from 'react';
import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { validationText } from '@i18n/messages';
import { supportedLanguage } from '@models/common/Language';
import { editedRulesSchema, savePolicy } from '@models/plans/PlanOperations';
import { draftOf, type PolicyDraft, rulesOf } from '@models/plans/PolicyDraft';
import {
  slaPolicies,
  type SlaPolicy,
  subscriptions,
} from '@models/plans/Subscription';
import type { SlaRules } from '@models/sla/SlaPolicy';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { type CalendarLists, useCalendarLists } from './CalendarListsViewModel';
import { type RivalEdit, useRevisedSave } from './RevisionViewModel';

interface PolicyPage {
  policy: LiveRecord<SlaPolicy>;
  heading: { title: string; subtitle: string | undefined; onBack(): void };
}

export function usePolicyPage(): PolicyPage {
  const { t } = useTranslation('sla');
  const { planId } = useParams<'Policy'>();
  const { orgId } = useMember();
  const plan = useRecord(subscriptions, planId).record;
  return {
    policy: useRecord(slaPolicies, planId ?? orgId),
    heading: {
      title: t('policy.title'),
      subtitle: planId ? plan?.name : t('standardTerms'),
      onBack: useNavigator().goBack,
    },
  };
}

export interface PolicyEditor {
  draft: PolicyDraft;
  change(fields: Partial<PolicyDraft>): void;
  /** What is wrong at or below this path of the rules. */
  problemAt(...path: string[]): string | undefined;
  /** Null while anything is wrong. */
  rules: SlaRules | null;
  lists: CalendarLists;
  rival: RivalEdit | null;
  guard: LeaveGuard;
  save(): void;
  busy: boolean;
  isSaved: boolean;
  error: string | undefined;
}

export function usePolicyEditor(policy: SlaPolicy): PolicyEditor {
  const { t, i18n } = useTranslation('sla');
  const stored = useMemo(
    () => draftOf(policy, Intl.DateTimeFormat().resolvedOptions().timeZone),
    [policy],
  );
  const [edited, setEdited] = useState<PolicyDraft | null>(null);
  const draft = edited ?? stored;
  const [refusedDraft, setRefusedDraft] = useState<PolicyDraft | null>(null);
  const { revision, run, error, ...saving } = useRevisedSave(
    savePolicy,
    policy,
    { isTouched: edited !== null, startOver: () => setEdited(null) },
  );
  const parsed = useMemo(
    () => editedRulesSchema.safeParse(rulesOf(draft)),
    [draft],
  );

  function problemAt(...path: string[]): string | undefined {
    const issue = parsed.error?.issues.find(found =>
      path.every((key, depth) => found.path[depth] === key),
    );
    return issue && validationText(i18n, issue);
  }

  function save(): void {
    if (!parsed.success) {
      return setRefusedDraft(draft);
    }
    void run({
      policyId: policy.id,
      revision: revision ?? policy.revision,
      rules: parsed.data,
      workedHolidays: draft.workedHolidays,
      holidayLanguage: supportedLanguage(i18n.language),
    });
  }

  return {
    ...saving,
    draft,
    change: fields =>
      setEdited(current => ({ ...(current ?? stored), ...fields })),
    problemAt,
    rules: parsed.data ?? null,
    lists: useCalendarLists(draft),
    guard: useLeaveGuard(!saving.isSaved && !isEqual(draft, stored)),
    save,
    error:
      refusedDraft === draft
        ? t('policy.fixFirst', { problem: problemAt() })
        : error,
  };
}
