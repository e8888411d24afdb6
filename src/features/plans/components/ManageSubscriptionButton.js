import { Button } from '../../../components/Button';
import { useServices } from '../../../store/ServicesContext';

export function ManageSubscriptionButton({ isSmall }) {
  const { systemLinks } = useServices();
  return (
    <Button
      role="link"
      label="Subscription settings"
      icon="open-in-new"
      variant="secondary"
      isSmall={isSmall}
      onPress={() => systemLinks.openSubscriptionSettings()}
    />
  );
}
