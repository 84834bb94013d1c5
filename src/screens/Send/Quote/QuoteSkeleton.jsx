import { ListSkeleton } from '../../../components/feedback/Skeleton';
import { CalculatorSkeleton } from '../../../components/sending/TransferCalculator';

export function QuoteSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <CalculatorSkeleton />
      <ListSkeleton rowCount={2} />
    </>
  );
}
