package postgres

import "netloft/server/internal/domain"

var sitesTable = newTable("sites", func(site *domain.Site) []column {
	return []column{
		{"id", &site.ID},
		{"org_id", &site.OrgID},
		{"name", &site.Name},
		{"licence_number", &site.LicenceNumber},
		{"deleted", &site.Deleted},
	}
})

var locationsTable = newTable("locations", func(location *domain.Location) []column {
	return []column{
		{"id", &location.ID},
		{"org_id", &location.OrgID},
		{"site_id", &location.SiteID},
		{"name", &location.Name},
		{"kind", &location.Kind},
		{"deleted", &location.Deleted},
	}
})

var netsTable = newTable("nets", func(net *domain.Net) []column {
	return []column{
		{"id", &net.ID},
		{"org_id", &net.OrgID},
		{"code", &net.Code},
		{"normalized_code", new(domain.NormalizeKey(net.Code))},
		{"tag_uid", &net.TagUID},
		{"name", &net.Name},
		{"material", &net.Material},
		{"mesh_mm", &net.MeshMm},
		{"circumference_m", &net.CircumferenceM},
		{"depth_m", &net.DepthM},
		{"manufacturer", &net.Manufacturer},
		{"supplier", &net.Supplier},
		{"serial_number", &net.SerialNumber},
		{"purchase_date", &net.PurchaseDate},
		{"note", &net.Note},
		{"status", &net.Status},
		{"status_changed_at", &net.StatusChangedAt},
		{"site_id", &net.SiteID},
		{"location_id", &net.LocationID},
		{"location_changed_at", &net.LocationChangedAt},
		{"test_interval_days", &net.TestIntervalDays},
		{"treatment_interval_days", &net.TreatmentIntervalDays},
		{"minimum_strength_kg", &net.MinimumStrengthKg},
		{"initial_test_at", &net.InitialTestAt},
		{"initial_test_result_kg", &net.InitialTestResultKg},
		{"initial_treatment_at", &net.InitialTreatmentAt},
		{"last_test_at", &net.LastTestAt},
		{"test_result_kg", &net.TestResultKg},
		{"test_passed", &net.TestPassed},
		{"last_treatment_at", &net.LastTreatmentAt},
		{"archived", &net.Archived},
		{"version", &net.Version},
		{"created_at", &net.CreatedAt},
		{"updated_at", &net.UpdatedAt},
	}
})

var eventsTable = newTable("events", func(event *domain.Event) []column {
	return []column{
		{"id", &event.ID},
		{"org_id", &event.OrgID},
		{"net_id", &event.NetID},
		{"type", &event.Type},
		{"by_member_id", &event.ByMemberID},
		{"at", &event.At},
		{"received_at", &event.ReceivedAt},
		{"net_version", &event.NetVersion},
		{"status_action", &event.StatusAction},
		{"from_status", &event.FromStatus},
		{"to_status", &event.ToStatus},
		{"from_location_id", &event.FromLocationID},
		{"to_location_id", &event.ToLocationID},
		{"chemical", &event.Chemical},
		{"dosage", &event.Dosage},
		{"repair_note", &event.RepairNote},
		{"holes_found", &event.HolesFound},
		{"repair_finished", &event.RepairFinished},
		{"breaking_strength_kg", &event.BreakingStrengthKg},
		{"minimum_strength_kg", &event.MinimumStrengthKg},
		{"passed", &event.Passed},
		{"note", &event.Note},
		{"is_history_only", &event.IsHistoryOnly},
		{"is_failed_test_override", &event.IsFailedTestOverride},
		{"voided_at", &event.VoidedAt},
		{"voided_by", &event.VoidedBy},
		{"void_reason", &event.VoidReason},
	}
})

var tasksTable = newTable("tasks", func(task *domain.Task) []column {
	return []column{
		{"id", &task.ID},
		{"org_id", &task.OrgID},
		{"net_id", &task.NetID},
		{"type", &task.Type},
		{"assignee_id", &task.AssigneeID},
		{"created_by", &task.CreatedBy},
		{"created_at", &task.CreatedAt},
		{"due_date", &task.DueDate},
		{"status", &task.Status},
		{"note", &task.Note},
		{"done_event_id", &task.DoneEventID},
	}
})

var shiftsTable = newTable("shifts", func(shift *domain.Shift) []column {
	return []column{
		{"id", &shift.ID},
		{"org_id", &shift.OrgID},
		{"member_id", &shift.MemberID},
		{"in_at", &shift.InAt},
		{"in_lat", &shift.InLat},
		{"in_lon", &shift.InLon},
		{"out_at", &shift.OutAt},
		{"out_lat", &shift.OutLat},
		{"out_lon", &shift.OutLon},
		{"location_denied", &shift.LocationDenied},
		{"original_in_at", &shift.OriginalInAt},
		{"original_out_at", &shift.OriginalOutAt},
		{"corrected_at", &shift.CorrectedAt},
		{"corrected_by", &shift.CorrectedBy},
		{"correction_reason", &shift.CorrectionReason},
	}
})

var alertsTable = newTable("alerts", func(alert *domain.Alert) []column {
	return []column{
		{"id", &alert.ID},
		{"org_id", &alert.OrgID},
		{"member_id", &alert.MemberID},
		{"kind", &alert.Kind},
		{"at", &alert.At},
		{"text", &alert.Text},
	}
})
