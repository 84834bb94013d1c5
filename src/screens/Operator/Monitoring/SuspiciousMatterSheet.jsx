import { useNavigation } from '@react-navigation/native';
import { DecisionSheet } from '../../../components/sheets/DecisionSheet';
import { useOpenSuspiciousMatterMutation } from '../../../services/operatorApi';

/** Asks for the grounds of a suspicion, and then shows its case. Other props go to DecisionSheet. */
export function SuspiciousMatterSheet({ customerId, customerName, ...sheetProps }) {
  const navigation = useNavigation();
  const [openSuspiciousMatter] = useOpenSuspiciousMatterMutation();
  const sendSuspicion = (reason) => openSuspiciousMatter({ customerId, reason });

  return (
    <DecisionSheet
      isReasonRequired
      textKey="cases.matter.open"
      textParams={{ customerName }}
      onSubmit={sendSuspicion}
      findResult={({ reason }) => sendSuspicion(reason)}
      onSuccess={({ id }) => navigation.push('OperatorCase', { caseId: id })}
      {...sheetProps}
    />
  );
}
