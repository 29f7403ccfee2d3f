import { useLayout } from '../hooks/useLayout';
import { useSession } from '../stores/sessionStore';
import PrintQueueMark from './printing/PrintQueueMark';
import { Header } from './Screen';
import { StaffChip } from './StaffChip';
import ConnectionBadge from './sync/ConnectionBadge';

/** The header of a tab: its title, its children, the till's state, who is signed in, and then `action`. */
export const TabHeader = ({ action, children, ...props }) => {
  const { isPhone } = useLayout();
  const paired = useSession((session) => Boolean(session.terminal));
  return (
    <Header {...props}>
      {children}
      <PrintQueueMark />
      {paired && !isPhone && <ConnectionBadge dark={props.dark} />}
      <StaffChip dark={props.dark} />
      {action}
    </Header>
  );
};
