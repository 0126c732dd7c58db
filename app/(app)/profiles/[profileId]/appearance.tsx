import type { Link } from '@/api';
import { AppearanceScreen } from '@/features/appearance/screens/AppearanceScreen';
import { getLinkStatus } from '@/features/links/status';

const isLinkLive = (link: Link) => getLinkStatus(link, Date.now()) === 'live';

export default function AppearanceRoute() {
  return <AppearanceScreen isLinkLive={isLinkLive} />;
}
