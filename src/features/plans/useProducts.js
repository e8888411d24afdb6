import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../store/ServicesContext';

const LOADING_STATE = { status: 'loading', products: [] };

/** Returns `{status, products, loadProducts}`; `status` is `loading`, `ready` or `unavailable`. */
export function useProducts() {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  const loadProducts = useCallback(() => {
    setState(LOADING_STATE);
    billing.getProducts().then(
      products => setState({ status: 'ready', products }),
      () => setState({ status: 'unavailable', products: [] }),
    );
  }, [billing]);

  useEffect(loadProducts, [loadProducts]);

  return { ...state, loadProducts };
}
