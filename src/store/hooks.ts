import { useSelector, useStore } from 'react-redux';
import type { State, Store } from './store';

export const useStoreSelector = useSelector.withTypes<State>();
export const useWholeStore = useStore.withTypes<Store>();
