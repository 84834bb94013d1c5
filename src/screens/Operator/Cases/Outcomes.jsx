import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { FooterHint } from '../../../components/forms/FooterHint';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';
import { getCaseType } from './caseTypes';

// An outcome's text is in `cases.outcomes`. A key that ends in `_<type>` replaces it for that type.

/** Holds the chosen outcome, which outlives `isVisible` so that the sheet keeps its text as it closes. */
export function useOutcomeSelection() {
  const [selection, setSelection] = useState({ outcome: null, isVisible: false });
  return {
    ...selection,
    selectOutcome: (outcome) => setSelection({ outcome, isVisible: true }),
    closeSheet: () => setSelection((current) => ({ ...current, isVisible: false })),
  };
}

/** Among several outcomes, none is the usual one, so none stands out. `unmetCondition` disables them. */
export function OutcomeButtons({
  type,
  outcomes,
  partyIds,
  variant = 'secondary',
  unmetCondition = null,
  onSelect,
}) {
  const { t } = useTranslation();
  const disabledReason = useDecisionDisabledReason(partyIds) ?? unmetCondition;

  return (
    <>
      <FooterHint message={disabledReason} />
      <ButtonRow>
        {outcomes.map((outcome) => (
          <Button
            key={outcome}
            variant={variant}
            label={t(`cases.outcomes.${outcome}.action`, { context: type })}
            isDisabled={disabledReason !== null}
            onPress={() => onSelect(outcome)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

/** Asks for the reason of the selected outcome. `onSubmit` receives the contract's CaseDecision. */
export function OutcomeSheet({ type, selection, textParams, onSubmit, findResult }) {
  const { outcome, isVisible, closeSheet } = selection;
  if (!outcome) return null;

  return (
    <DecisionSheet
      key={outcome}
      isReasonRequired
      isVisible={isVisible}
      isDestructive={getCaseType(type).destructiveOutcomes?.includes(outcome)}
      textKey={`cases.outcomes.${outcome}`}
      textParams={{ ...textParams, context: type }}
      Fields={getCaseType(type).outcomeFields?.[outcome]}
      onSubmit={(reason, fieldValues) => onSubmit({ outcome, reason, ...fieldValues })}
      findResult={findResult}
      onClose={closeSheet}
    />
  );
}
