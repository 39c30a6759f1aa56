import { ImportError } from '@/importers/ImportError';

export interface QuestionOption<Value extends string = string> {
  value: Value;
  label: string;
}

export interface Question<Value extends string = string> {
  id: string;
  text: string;
  options: QuestionOption<Value>[];
  /** The answer that the file itself proves. The user still sees it and can change it. */
  suggestedAnswer?: Value;
}

export interface AskedQuestion extends Question {
  answer: string | null;
}

/** The chosen option's value, by question id. */
export type Answers = Record<string, string>;

export class UnansweredQuestionError extends ImportError {
  readonly questionId: string;

  constructor({ id, text, options }: Question) {
    super(`${text} Choose: ${options.map(option => option.label).join(' / ')}.`);
    this.questionId = id;
  }
}

/** Answers the questions that reading a table raises, and lists the first of each id. */
export class QuestionLog {
  private readonly questionsById = new Map<string, AskedQuestion>();

  constructor(private readonly answers: Answers) {}

  /** Returns the answer to `question`. Throws `UnansweredQuestionError` if there is none. */
  requireAnswer<Value extends string>(question: Question<Value>): Value {
    const chosenOption = question.options.find(({ value }) => value === this.answers[question.id]);
    const answer = chosenOption?.value ?? question.suggestedAnswer ?? null;
    if (!this.questionsById.has(question.id)) {
      this.questionsById.set(question.id, { ...question, answer });
    }
    if (answer === null) {
      throw new UnansweredQuestionError(question);
    }
    return answer;
  }

  listQuestions(): AskedQuestion[] {
    return [...this.questionsById.values()];
  }
}
