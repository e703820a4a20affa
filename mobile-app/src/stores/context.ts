import { createContext, use, type Context } from 'react';
import { createStore, useStore, type StateCreator, type StoreApi } from 'zustand';
import type { World } from '../services/world';
import type { AccountState, AccountStore } from './account-store';
import type { Seat } from './seat';

export const WorldContext = createContext<World | null>(null);
export const AccountContext = createContext<AccountStore | null>(null);
export const SeatContext = createContext<Seat | null>(null);

function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This hook is used outside its provider.');
  return value;
}

export const useWorld = () => useProvided(WorldContext);

export const useSeat = () => useProvided(SeatContext);

export const useCourse = () => useSeat().course;

export const useAccount = <Slice>(select: (state: AccountState) => Slice) =>
  useStore(useProvided(AccountContext), select);

/**
 * Declares a store that is made on first use and lasts as long as the sign-in, so that the next
 * account on this phone sees nothing of it. Returns its hook.
 */
export function seatStore<State>(define: (seat: Seat) => StateCreator<State>) {
  const stores = new WeakMap<Seat, StoreApi<State>>();
  const storeOf = (seat: Seat) => {
    const store = stores.get(seat) ?? createStore(define(seat));
    stores.set(seat, store);
    return store;
  };
  return function useSeatStore<Slice>(select: (state: State) => Slice) {
    return useStore(storeOf(useSeat()), select);
  };
}
