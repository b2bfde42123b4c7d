/** What limits a figure. It travels with the figure into charts, sentences and CSV. */
export type Qualifier = 'estimate' | 'partial' | 'incomplete' | 'running' | 'preliminary';
