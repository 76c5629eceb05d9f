const PRICES = {
  premium_monthly: {price: '$12.49', period: 'P1M'},
  premium_yearly: {price: '$99.00', period: 'P1Y'},
  coach_unlock: {price: '$59.00', period: null},
};

/**
 * Stands in for the native billing module. `receipts` is what the store account holds. The payment sheet
 * is cancelled unless a test replaces `purchase`.
 */
exports.createStoreModule = () => {
  const listeners = new Set();
  const module = {
    receipts: [],
    listening: false,
    emit: () => module.listening && listeners.forEach(listener => listener()),

    startListening: () => (module.listening = true),
    getPrice: async productId => PRICES[productId] ?? null,
    purchase: async () => ({outcome: 'cancelled'}),
    getReceipts: async () => module.receipts.map(receipt => ({...receipt})),
    syncWithStore: async () => {},
    async finish(receiptId) {
      module.receipts.filter(({id}) => id === receiptId).forEach(found => (found.finished = true));
    },
    onReceiptsChanged(listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };
  return module;
};
