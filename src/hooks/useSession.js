import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { bindActionCreators } from '@reduxjs/toolkit';
import { selectSession, warehouseSwitched } from '../store/session.js';
import { refreshSession, signIn, signOut } from '../store/sessionThunks.js';

const actionCreators = { signIn, signOut, refreshSession, switchWarehouse: warehouseSwitched };

/** Who is signed in and in which warehouse, with the functions that change it. */
export function useSession() {
  const dispatch = useDispatch();
  const session = useSelector(selectSession);
  const actions = useMemo(() => bindActionCreators(actionCreators, dispatch), [dispatch]);
  return useMemo(() => ({ ...session, ...actions }), [session, actions]);
}
