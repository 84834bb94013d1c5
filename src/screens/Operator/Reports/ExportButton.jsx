import { Button } from '../../../components/buttons/Button';
import { FooterHint } from '../../../components/forms/FooterHint';
import { useDecisionDisabledReason } from '../useDecisionDisabledReason';

/** A Button that is disabled, and says why, while the operator cannot act. */
export function ExportButton(buttonProps) {
  const disabledReason = useDecisionDisabledReason();
  return (
    <>
      <FooterHint message={disabledReason} />
      <Button isDisabled={disabledReason !== null} {...buttonProps} />
    </>
  );
}
