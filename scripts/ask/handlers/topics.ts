import { listTopics, type Topic } from '@mathani/content/topics';

export function answerRequest(): Topic[] {
  return listTopics();
}
