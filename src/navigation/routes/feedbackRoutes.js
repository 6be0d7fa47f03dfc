import { AiSuggestionScreen } from '../../screens/AiSuggestion/AiSuggestionScreen';
import { FeedbackScreen } from '../../screens/Feedback/FeedbackScreen';

export const FEEDBACK_ROUTES = [
  { name: 'Feedback', component: FeedbackScreen, isModal: true },
  { name: 'AiSuggestion', component: AiSuggestionScreen },
];
