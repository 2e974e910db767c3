import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row, spacing, TabScreen } from '../../design-system';
import {
  addCalendarDays,
  formatRelativeDate,
  parseCalendarDate,
  toCalendarDate,
} from '../../domain/calendar';
import { calculateMealsLoad } from '../../domain/meals/load';
import { useFoodHistoryQuery } from '../../hooks/meals/useQuickLog';
import { useDiaryDayQuery } from '../../hooks/useDiaryDay';
import { useSelectDate, useSelectedDate } from '../../hooks/useSelectedDate';
import { useToday } from '../../providers/NowProvider';
import { useServices } from '../../providers/services';
import { BudgetCard } from '../budget/BudgetCard';
import { QueuedMealBanner } from '../capture/QueuedMealBanner';
import { PhaseBanner } from '../protocol/PhaseBanner';
import { QuickLogChips } from '../quick-log/QuickLogChips';
import { DateTimeDialog } from '../shared/DateTimeDialog';
import { QueryView } from '../shared/QueryView';
import { DayEntries } from './DayEntries';
import { SwipePager } from './SwipePager';
import { WeekStrip } from './WeekStrip';

function HeaderButtons(): ReactElement {
  const router = useRouter();
  const { clock } = useServices();
  const date = useSelectedDate();
  const selectDate = useSelectDate();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function handleConfirm(pickedDate: Date): void {
    setIsCalendarOpen(false);
    selectDate(toCalendarDate(pickedDate));
  }

  return (
    <>
      <IconButton
        icon="magnify"
        label="Search foods"
        background="card"
        onPress={() => router.push('/search')}
      />
      <IconButton
        icon="barcode-scan"
        label="Scan a barcode"
        background="card"
        onPress={() => router.push('/capture/barcode')}
      />
      <IconButton
        icon="calendar-blank-outline"
        label="Choose a day"
        background="card"
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <DateTimeDialog
          mode="date"
          value={parseCalendarDate(date)}
          maximumDate={clock.getNow()}
          onConfirm={handleConfirm}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}

export function TodayScreen(): ReactElement {
  const router = useRouter();
  const today = useToday();
  const date = useSelectedDate();
  const selectDate = useSelectDate();
  const dayQuery = useDiaryDayQuery(date);
  const { data: history } = useFoodHistoryQuery();

  return (
    <TabScreen
      title={formatRelativeDate(date, today)}
      headerRight={<HeaderButtons />}
      footer={
        <>
          {history && <QuickLogChips history={history} rowCount={1} />}
          <Row gap="sm">
            <Button fill icon="plus" label="Log meal" onPress={() => router.navigate('/log')} />
            <Button fill variant="secondary" label="Log symptom" onPress={() => router.push('/symptom')} />
          </Row>
        </>
      }
    >
      <SwipePager onSwipe={(direction) => selectDate(addCalendarDays(date, 7 * direction))}>
        <WeekStrip selectedDate={date} onSelectDate={selectDate} />
      </SwipePager>
      <SwipePager onSwipe={(direction) => selectDate(addCalendarDays(date, direction))} style={styles.day}>
        {date !== today && (
          <Button
            variant="text"
            icon="arrow-u-right-top"
            label="Back to today"
            onPress={() => selectDate(today)}
          />
        )}
        <PhaseBanner date={date} />
        <QueuedMealBanner />
        <QueryView query={dayQuery}>
          {(day) => (
            <>
              <BudgetCard
                title="Daily budget"
                load={calculateMealsLoad(day.meals)}
                limitsG={day.limitsG}
                onPressSubgroup={(subgroup) => router.push(`/budget/${subgroup}`)}
              />
              <DayEntries day={day} />
            </>
          )}
        </QueryView>
      </SwipePager>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ day: { flexGrow: 1, gap: spacing.md } });
