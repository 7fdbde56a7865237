import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../IconButton';

interface ChartStepperProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (stepCount: -1 | 1) => void;
  children: ReactNode;
}

/** Previous and next buttons around a chart's caption. */
export function ChartStepper({
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
  children,
}: ChartStepperProps): ReactNode {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        color="accent"
        isDirectional
        label={previousLabel}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <View className="flex-1 items-center">{children}</View>
      <IconButton
        icon={ChevronRight}
        color="accent"
        isDirectional
        label={nextLabel}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
