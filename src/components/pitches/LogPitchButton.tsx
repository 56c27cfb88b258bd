/** The floating way into Quick log. */
import { PillButton } from '@/components/ui/buttons';
import { showQuickLog } from '@/hooks/navigation';
import { t } from '@/i18n';

export const logPitchAction = { label: t('Log pitch'), onPress: () => showQuickLog() };

export const LogPitchButton = () => <PillButton icon="add" {...logPitchAction} />;
