import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { t } from '@/i18n';
import { getServices } from '@/services/services';
import { showToast } from '@/stores/toast';

import { Icon } from '../Icon';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

import type { ReactNode } from 'react';

const WEB_PAGE = /^https:\/\//i;

function open(address: string): void {
  const { system } = getServices();
  const opening = WEB_PAGE.test(address) ? system.openPage(address) : system.openMail(address);
  opening.catch(() =>
    showToast({ message: t('about.operator.failed', { address }), tone: 'danger' })
  );
}

/** Who answers for this copy of Evenbrief, as named when the app was built. */
export function OperatorLinks(): ReactNode {
  const { contact, privacyPage } = getServices().config;
  if (!contact && !privacyPage) return null;
  const links = [
    { name: 'contact', icon: Mail, address: contact },
    { name: 'privacy', icon: ShieldCheck, address: privacyPage },
  ] as const;
  return (
    <RowGroup title={t('about.operator.title')}>
      {links.map(
        ({ name, icon, address }) =>
          address && (
            <Row
              key={name}
              role="link"
              icon={icon}
              label={t(`about.operator.${name}`)}
              detail={address.replace(WEB_PAGE, '')}
              trailing={<Icon as={ExternalLink} tone="secondary" />}
              onPress={() => open(address)}
            />
          )
      )}
    </RowGroup>
  );
}
