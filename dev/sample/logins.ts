export const LOGINS = {
  habitual: { email: 'habitual@example.com', about: 'Months of orders' },
  newcomer: { email: 'novo@example.com', about: 'No orders yet' },
  refused: { email: 'sem-conta@example.com', about: 'No account at the shop, which refuses to link it' },
};
