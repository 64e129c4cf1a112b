export { listSharedPlans } from './listSharedPlans';
export { openSharedPlan } from './openSharedPlan';
export { setPlanSharing } from './setPlanSharing';
export { updatePlanOnWrite } from './updatePlanOnWrite';
