export const en = {
  purchases: {
    title: 'My Purchases',
    filter: 'Filter',
    empty: 'Your purchases will appear here after your first order',
    noMatch: 'None of your purchases matches “{{filter}}”',
    unnamed: 'Product {{sku}}',
  },
  promotions: { title: 'My Promotions', empty: 'No current discounts on your usual products' },
};

export const pt: typeof en = {
  purchases: {
    title: 'As minhas compras',
    filter: 'Filtrar',
    empty: 'As suas compras aparecem aqui depois da primeira encomenda',
    noMatch: 'Nenhuma das suas compras corresponde a «{{filter}}»',
    unnamed: 'Produto {{sku}}',
  },
  promotions: { title: 'As minhas promoções', empty: 'De momento não há descontos nos seus produtos habituais' },
};
