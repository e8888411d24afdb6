import { useDispatch } from 'react-redux';

import { deleteAccount } from '../accountCommands';
import { DeletionForm } from '../components/DeletionForm';
import { useRequest } from '../useRequest';

const UNREACHABLE_NOTICE = {
  title: 'We didn’t hear back',
  message: 'Nothing on this phone was erased. Check your connection and try again.',
};

const REFUSED_NOTICE = {
  title: 'Your account wasn’t deleted',
  message: 'Nothing was erased. Try again in a moment.',
};

const getErrorNotice = error =>
  error.errorCode === 'unreachable' ? UNREACHABLE_NOTICE : REFUSED_NOTICE;

export function DeleteAccountScreen() {
  const dispatch = useDispatch();
  const { isPending, error, runRequest } = useRequest();
  return (
    <DeletionForm
      actionLabel="Delete account"
      message="Your account is deleted for good, with everything Fanfare keeps on this phone."
      isPending={isPending}
      errorNotice={error && getErrorNotice(error)}
      onConfirm={() => runRequest(() => dispatch(deleteAccount()))}
    />
  );
}
