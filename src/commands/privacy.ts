/** The server's page about what it stores. */
import { PRIVACY_PAGE } from '@/domain/serverAddress';
import { serverUrl } from '@/lib/serverUrl';

import { openLink } from './links';

export const showPrivacyPage = () => openLink(`${serverUrl()}${PRIVACY_PAGE}`);
