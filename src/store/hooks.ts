import { useDispatch, useSelector, useStore } from 'react-redux';
import type { State, Store } from './store';

export const useStoreSelector = useSelector.withTypes<State>();
export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useWholeStore = useStore.withTypes<Store>();
