export * from './DepartureRow';
export * from './DirectionBoardList';
export * from './ExpiredTimetableNotice';
