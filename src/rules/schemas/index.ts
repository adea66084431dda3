/** Each input's rules, written once for the forms and the server. */
export { codeSchema, emailSchema, passwordSchema, profileSchema, usernameSchema } from './account';
export { educationSchema, quizSchema, restockSchema, rewardSchema, videoSchema } from './content';
export { choice, idSchema, instantSchema, type ValidationCode } from './fields';
export { dayLogSchema, mergedDayLogSchema, RECORD_SCHEMAS } from './records';
