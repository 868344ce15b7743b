import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { clsx } from 'clsx';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfMonth } from 'date-fns/startOfMonth';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { IconButton } from '../../../src/components/IconButton';
import { Text } from '../../../src/components/Text';
import type { DatePickerProps } from '../../../src/services/NativeViews';

const TIME_STEP_MINUTES = 30;

interface StepperProps {
  text: string;
  unitName: string;
  onStep: (direction: number) => void;
}

function Stepper({ text, unitName, onStep }: StepperProps): ReactNode {
  return (
    <View className='flex-row items-center justify-between'>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${unitName}`}
        onPress={() => onStep(-1)}
      />
      <Text variant='title'>{text}</Text>
      <IconButton
        icon={ChevronRight}
        label={`Next ${unitName}`}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

function CalendarDay({
  day,
  value,
  minimumDate = day,
  onChange,
}: DatePickerProps & { day: Date }): ReactNode {
  const isSelected = isSameDay(day, value);
  const isDisabled = endOfDay(day) < minimumDate;
  const time = { hours: value.getHours(), minutes: value.getMinutes() };
  return (
    <Pressable
      role='button'
      aria-label={format(day, 'd MMMM yyyy')}
      disabled={isDisabled}
      onPress={() => onChange(set(day, time))}
      className={clsx(
        'h-10 w-10 items-center justify-center rounded-full',
        isSelected && 'bg-tint',
        isDisabled && 'opacity-30',
      )}>
      <Text color={isSelected ? 'black' : 'foreground'}>{day.getDate()}</Text>
    </Pressable>
  );
}

function Calendar(props: DatePickerProps): ReactNode {
  const [month, setMonth] = useState(startOfMonth(props.value));
  const weeks = eachWeekOfInterval(
    { start: month, end: endOfMonth(month) },
    { weekStartsOn: 1 },
  ).map(start => eachDayOfInterval({ start, end: endOfISOWeek(start) }));

  return (
    <View>
      <Stepper
        text={format(month, 'MMMM yyyy')}
        unitName='month'
        onStep={direction => setMonth(addMonths(month, direction))}
      />
      <View className='flex-row py-1'>
        {weeks[0].map(day => (
          <Text
            key={day.getDay()}
            variant='overline'
            color='muted'
            className='flex-1 text-center'>
            {format(day, 'EEEEEE')}
          </Text>
        ))}
      </View>
      {weeks.map(days => (
        <View key={days[0].getTime()} className='flex-row'>
          {days.map(day => (
            <View key={day.getDay()} className='flex-1 items-center'>
              {day.getMonth() === month.getMonth() && (
                <CalendarDay day={day} {...props} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

export function FakeDatePicker(props: DatePickerProps): ReactNode {
  if (props.mode === 'date') {
    return <Calendar {...props} />;
  }
  return (
    <Stepper
      text={format(props.value, 'HH:mm')}
      unitName='half hour'
      onStep={direction =>
        props.onChange(addMinutes(props.value, direction * TIME_STEP_MINUTES))
      }
    />
  );
}
