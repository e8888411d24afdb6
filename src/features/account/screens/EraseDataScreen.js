import { useDispatch } from 'react-redux';

import { attemptErase } from '../accountCommands';
import { DeletionForm } from '../components/DeletionForm';
import { useRequest } from '../useRequest';

export function EraseDataScreen() {
  const dispatch = useDispatch();
  const { isPending, runRequest } = useRequest();
  return (
    <DeletionForm
      actionLabel="Erase all data"
      message="Everything Fanfare keeps on this phone is erased for good."
      isPending={isPending}
      onConfirm={() => runRequest(() => dispatch(attemptErase()))}
    />
  );
}
