import { open } from '../../core/procedures';

export const account = {
  operator: open.account.operator.handler(({ context }) => ({ email: context.config.OPERATOR_EMAIL })),
};
