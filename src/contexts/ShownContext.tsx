import { createContext, use, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { createStore } from 'zustand';

import { FollowedContext, useAppStore } from './StoreContext';

const ShownContext = createContext(true);

/** False in a tab or a mode that is kept mounted out of sight. */
export const useShown = () => use(ShownContext);

/** Passes the state on while its children are `shown`. Otherwise they keep the last one, so no key re-renders them. */
export function ShownProvider({ shown, children }: PropsWithChildren<{ shown: boolean }>) {
  const store = useAppStore();
  const showing = useShown() && shown;
  const [followed] = useState(() => createStore(store.shown));
  useLayoutEffect(() => {
    if (!showing) return;
    const follow = () => followed.setState(store.shown(), true);
    follow();
    return store.state.subscribe(follow);
  }, [store, followed, showing]);
  return (
    <FollowedContext value={followed}>
      <ShownContext value={showing}>{children}</ShownContext>
    </FollowedContext>
  );
}
