/** Each input's rules, written once for the forms and the server. */
export {
  codeSchema,
  emailSchema,
  passwordChangeSchema,
  passwordSchema,
  presentPasswordSchema,
  profileSchema,
  usernameSchema,
} from './account';
export { educationSchema, quizSchema, restockSchema, rewardSchema, videoSchema } from './content';
export { choice, idSchema, instantSchema, MOST_CHARACTERS, typedText, type ValidationCode } from './fields';
export { dayLogSchema, mergedDayLogSchema, RECORD_SCHEMAS } from './records';
