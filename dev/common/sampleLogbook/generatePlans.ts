import type { Project } from '@/domain/records/project';
import type { Spool } from '@/domain/records/spool';
import type { Todo } from '@/domain/records/todo';
import { MODELS, PROJECTS, TODOS } from './catalog';
import { cycleTemplates, numberName, type GenerationContext } from './GenerationContext';

export function generateProjects(context: GenerationContext): Project[] {
  return cycleTemplates(PROJECTS, context.size.projectCount, (project, _, round) => ({
    ...context.createMetadata(),
    name: numberName(project.name, round),
    status: project.status,
    budget: project.budget,
    startDate: context.getCalendarDate(project.startDay),
    endDate: project.endDay === null ? null : context.getCalendarDate(project.endDay),
    notes: project.notes,
  }));
}

export function generateTodos(
  context: GenerationContext,
  spools: readonly Spool[],
  projects: readonly Project[],
): Todo[] {
  return cycleTemplates(TODOS, context.size.todoCount, (todo, _, round) => {
    const model = MODELS.find(({ name }) => name === todo.title);
    const dueDate = todo.dueDay === null ? null : context.getCalendarDate(todo.dueDay - round);
    return {
      ...context.createMetadata(),
      title: todo.title,
      modelRef: `${todo.title.toLowerCase().replaceAll(' ', '-')}.3mf`,
      recipient: todo.recipient,
      dueDate,
      quantity: todo.quantity,
      spoolId: spools[todo.spoolIndex ?? -1]?.id ?? null,
      projectId: projects[todo.projectIndex ?? -1]?.id ?? null,
      status: todo.status,
      estimatedWeightG: model?.grams ?? null,
      estimatedDurationMin: model?.durationMin ?? null,
      estimatedLabourDurationMin: 10,
      agreedPrice: todo.agreedPrice,
      paidOn: todo.isPaid ? dueDate : null,
    };
  });
}
