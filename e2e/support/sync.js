export const offlineBanner = (till, count) =>
  till.button('sync.banner', {
    state: till.t('sync.states.offline'),
    waiting: till.t('sync.count', { count }),
  });
