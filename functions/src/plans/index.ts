export { listSharedPlans } from './listSharedPlans';
export { openSharedPlan } from './openSharedPlan';
export { setPlanSharing } from './setPlanSharing';
export { unlinkPlanItemsOnInsightDelete } from './unlinkPlanItems';
export { updatePlanOnWrite } from './updatePlanOnWrite';
