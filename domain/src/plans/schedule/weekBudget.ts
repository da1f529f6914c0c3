import type { WorkoutSport } from '../../records';
import { roundDownToStep } from '../arithmetic';
import type { Session } from './scheduledWeek';

/** Hands out a week's minutes, so that neither the week, its running nor a day exceeds its limit. */
export class WeekBudget {
  private readonly minutesBySport = { swim: 0, bike: 0, run: 0, strength: 0 };
  private readonly minutesByDayOffset = new Map<number, number>();

  constructor(
    private remainingMin: number,
    private readonly runLimitMin: number,
  ) {}

  getSportMinutes(sport: WorkoutSport): number {
    return this.minutesBySport[sport];
  }

  hasRoom(session: Session, minutes: number): boolean {
    return minutes <= this.getRoom(session);
  }

  /** Adds all of `minutes` to `session` and returns true, or adds nothing and returns false. */
  tryExtend(session: Session, minutes: number): boolean {
    if (!this.hasRoom(session, minutes)) return false;
    session.durationMin += minutes;
    this.remainingMin -= minutes;
    this.minutesBySport[session.sport] += minutes;
    this.minutesByDayOffset.set(session.day.offset, this.getDayMinutes(session) + minutes);
    return true;
  }

  /** Extends `session` as close to `durationMin` as there is room for. */
  extendTo(session: Session, durationMin: number): void {
    const minutes = Math.min(durationMin - session.durationMin, this.getRoom(session));
    if (minutes > 0) this.tryExtend(session, roundDownToStep(minutes));
  }

  private getDayMinutes({ day }: Session): number {
    return this.minutesByDayOffset.get(day.offset) ?? 0;
  }

  private getRoom(session: Session): number {
    const dayRoom = session.day.maxMin - this.getDayMinutes(session);
    const runRoom = session.sport === 'run' ? this.runLimitMin - this.minutesBySport.run : Infinity;
    return roundDownToStep(Math.min(this.remainingMin, dayRoom, runRoom));
  }
}
