import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { FooterHint } from '../../components/forms/FooterHint';
import { useDecisionDisabledReason } from './useDecisionDisabledReason';

/** The two outcomes of a review. `refusal` and `approval` are each `{ label, onPress }`. */
export function ReviewButtons({ partyIds, refusal, approval }) {
  const disabledReason = useDecisionDisabledReason(partyIds);
  const isDisabled = disabledReason !== null;

  return (
    <>
      <FooterHint message={disabledReason} />
      <ButtonRow>
        <Button variant="secondary" isDisabled={isDisabled} {...refusal} />
        <Button isDisabled={isDisabled} {...approval} />
      </ButtonRow>
    </>
  );
}
