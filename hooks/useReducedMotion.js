import { AccessibilityInfo } from 'react-native';
import { createStore } from '../utils/store';
import { useStore } from './useStore';

const isReduced = createStore(false);
AccessibilityInfo.isReduceMotionEnabled().then(isReduced.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', isReduced.set);

export const useReducedMotion = () => useStore(isReduced);
