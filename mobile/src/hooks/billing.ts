import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import {
  purchaseProduct,
  restorePurchase,
  type CheckoutOutcome,
} from '../actions/billing/checkout';
import { manageSubscription } from '../actions/billing/storeStatus';
import { useAccountScope } from '../context/AccountProvider';
import { useServices } from '../context/ServicesContext';
import { useObservable } from '../context/useObservable';
import { getRefusal, sortProducts, type Product } from '../domain/subscription';
import type { BillingService } from '../services/billing';
import { useIsPro } from './subscription';
import { useIsOnline } from './useIsOnline';

/** Stays pending while offline and in a build without a store adapter. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['products'],
    queryFn: billing !== null && isOnline ? () => billing.getProducts() : skipToken,
    select: sortProducts,
  });
}

type BillingOperation = 'purchase' | 'restore' | 'manage';
type BillingOutcome = CheckoutOutcome | 'failed' | 'offline' | 'unavailable';

interface Billing {
  pendingOperation: BillingOperation | null;
  /** The outcome of the latest operation, or else the server's refusal of the stored receipt. */
  outcome: BillingOutcome | null;
  purchase: (productId: string) => Promise<void>;
  restore: () => Promise<void>;
  manage: () => Promise<void>;
}

/** Runs one store operation at a time. No operation rejects. */
export function useBilling(): Billing {
  const scope = useAccountScope();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const storedPurchase = useObservable(scope.purchase);
  const [pendingOperation, setPendingOperation] = useState<BillingOperation | null>(null);
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  // Two presses can arrive before `pendingOperation` has rendered.
  const isPendingRef = useRef(false);

  useFocusEffect(useCallback(() => () => setOutcome(null), []));

  function getCurrentOutcome(): BillingOutcome | null {
    if (pendingOperation !== null || (outcome === 'offline' && isOnline)) return null;
    // The background job can settle a pending confirmation at any time.
    if (outcome === 'pending') return storedPurchase?.confirmation ?? null;
    if (isPro) return outcome;
    return outcome === null || outcome === 'confirmed' ? getRefusal(storedPurchase) : outcome;
  }

  async function runOperation(
    operation: BillingOperation,
    execute: (billing: BillingService) => Promise<CheckoutOutcome | void>,
  ): Promise<void> {
    const { billing, network } = scope.services;
    if (isPendingRef.current) return;
    if (billing === null || !network.isOnline.get()) {
      setOutcome(billing === null ? 'unavailable' : 'offline');
      return;
    }
    isPendingRef.current = true;
    setPendingOperation(operation);
    setOutcome((await execute(billing).catch(() => 'failed' as const)) ?? null);
    setPendingOperation(null);
    isPendingRef.current = false;
  }

  return {
    pendingOperation,
    outcome: getCurrentOutcome(),
    purchase: (productId) =>
      runOperation('purchase', (billing) => purchaseProduct(scope, billing, productId)),
    restore: () => runOperation('restore', (billing) => restorePurchase(scope, billing)),
    manage: () => runOperation('manage', (billing) => manageSubscription(scope, billing)),
  };
}
