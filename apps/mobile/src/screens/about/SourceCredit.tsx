import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import type { MessageKey } from '@/i18n/messages';
import { useLocale } from '@/i18n/useLocale';
import { useStores } from '@/stores/useAppStore';
import { Chip } from '@/ui/Chip';
import { Text } from '@/ui/Text';

interface SourceCreditProps {
  titleKey: MessageKey;
  termsKey: MessageKey;
  /** The source's website, which opens in the system browser. */
  host?: string;
}

export function SourceCredit({ titleKey, termsKey, host }: SourceCreditProps): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <View className="gap-1 py-1">
      <Text weight="semibold">{formatMessage(titleKey)}</Text>
      <Text variant="label" weight="regular" color="secondary">
        {formatMessage(termsKey)}
      </Text>
      {host !== undefined && <WebsiteLink host={host} />}
    </View>
  );
}

function WebsiteLink({ host }: { host: string }): ReactNode {
  const { formatMessage } = useLocale();
  const { toast } = useStores();

  const openWebsite = (): void => {
    Linking.openURL(`https://${host}`).catch(() => {
      toast.getState().showToast(formatMessage('about.linkFailed', { host }));
    });
  };

  return (
    <Chip
      role="link"
      label={host}
      language="en"
      trailingIcon={ExternalLink}
      onPress={openWebsite}
      className="self-start"
    />
  );
}
