import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FooterHint } from '../../components/FooterHint';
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
