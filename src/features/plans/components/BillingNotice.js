import { Notice } from '../../../components/Notice';

const NOTICES_BY_OUTCOME = {
  cancelled: { title: 'Cancelled', message: 'You haven’t been charged.' },
  refused: {
    tone: 'danger',
    title: 'The store declined that',
    message: 'Check your payment method and try again.',
  },
  unavailable: {
    tone: 'danger',
    title: 'The store isn’t available',
    message: 'Your plan hasn’t changed. Try again later.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'This store account has no active plan.',
  },
};

/** Explains a billing call that ended without a subscription. */
export function BillingNotice({ outcome }) {
  return <Notice {...NOTICES_BY_OUTCOME[outcome]} />;
}
