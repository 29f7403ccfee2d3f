import { useState } from 'react';
import { Button, Row } from '../../components';
import { useSingleFlight } from '../../components/orders/useSingleFlight';
import { confirm } from '../../services/confirm';
import { showError } from '../../services/toasts';

/** Buttons for `actions`, `{label, run, question?, variant?}`. One runs at a time, after its question if it has one. */
export const ActionRow = ({ actions }) => {
  const [pressed, setPressed] = useState(null);
  const [start, isRunning] = useSingleFlight(async ({ label, question, run }) => {
    setPressed(label);
    if (question && !(await confirm({ confirmLabel: label, ...question }))) return;
    await run().catch(showError);
  });
  return (
    <Row wrap>
      {actions.filter(Boolean).map((action) => (
        <Button
          key={action.label}
          label={action.label}
          variant={action.variant ?? 'outline'}
          loading={isRunning && pressed === action.label}
          onPress={() => start(action)}
        />
      ))}
    </Row>
  );
};
