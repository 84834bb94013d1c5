import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsFirstSheet, sheetDequeued, sheetEnqueued } from '../features/sheetQueueSlice';

// A Modal that unmounts while visible never calls onDismiss, so its transition is timed instead.
const DISMISSAL_DURATION_MS = Platform.OS === 'ios' ? 500 : 0;

/**
 * Returns true while `isRequested` is true and every earlier sheet has closed. UIKit ignores a
 * modal that is presented while another is visible or closing, and React Native does not retry.
 */
export function useSheetQueue(isRequested) {
  const dispatch = useDispatch();
  const sheetId = useMemo(() => (isRequested ? nanoid() : null), [isRequested]);

  useEffect(() => {
    if (!sheetId) return undefined;
    dispatch(sheetEnqueued(sheetId));
    return () => void setTimeout(() => dispatch(sheetDequeued(sheetId)), DISMISSAL_DURATION_MS);
  }, [dispatch, sheetId]);

  return useSelector((state) => selectIsFirstSheet(state, sheetId));
}
