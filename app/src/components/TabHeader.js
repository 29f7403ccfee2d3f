import { Header } from './Screen';
import { StaffChip } from './StaffChip';

/** The header of a tab: its title, its children, the till's state, who is signed in, and then `action`. */
export const TabHeader = ({ action, children, ...props }) => (
  <Header {...props}>
    {children}
    <StaffChip dark={props.dark} />
    {action}
  </Header>
);
