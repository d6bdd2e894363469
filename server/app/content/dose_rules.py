"""Cross-field rules of a dose row, shared by the editor's saves and by imports."""

from pydantic.alias_generators import to_camel

from app.content.schemas import DoseRowFields

SMALLEST_AMOUNT = 0.000001
AMOUNT_FIELDS = (
    "dose_per_kg",
    "fixed_dose",
    "range_upper_bound",
    "min_dose",
    "max_dose",
    "concentration_per_ml",
)


def find_dose_row_errors(row: DoseRowFields) -> dict[str, str]:
    """Map each invalid field of `row`, in camelCase, to the text shown beside it."""
    errors = _find_amount_errors(row) | _find_limit_errors(row)
    if row.concentration_per_ml is not None and row.unit in ("mL", "J"):
        errors["concentrationPerMl"] = f"A dose in {row.unit} has no concentration."
    if row.is_per_minute and row.unit == "J":
        errors["isPerMinute"] = "A shock cannot be given per minute."
    if _is_empty_band(row.min_weight_kg, row.max_weight_kg):
        errors["maxWeightKg"] = "The upper weight must be above the lower weight."
    if _is_empty_band(row.min_age_months, row.max_age_months):
        errors["maxAgeMonths"] = "The upper age must be above the lower age."
    return errors


def _find_amount_errors(row: DoseRowFields) -> dict[str, str]:
    errors = {
        to_camel(name): "This amount is too small. Use a smaller unit."
        for name in AMOUNT_FIELDS
        if (value := getattr(row, name)) is not None and value < SMALLEST_AMOUNT
    }
    dose = row.dose_per_kg or row.fixed_dose
    if dose is None:
        errors["dosePerKg"] = "Enter a dose per kg or a fixed dose."
    elif row.dose_per_kg is not None and row.fixed_dose is not None:
        errors["dosePerKg"] = errors["fixedDose"] = "Enter a dose per kg or a fixed dose, not both."
    elif row.range_upper_bound is not None and row.range_upper_bound <= dose:
        errors["rangeUpperBound"] = "The top of the range must be above the dose."
    return errors


def _find_limit_errors(row: DoseRowFields) -> dict[str, str]:
    if row.min_dose is not None and row.max_dose is not None and row.min_dose > row.max_dose:
        return {"minDose": "The minimum cannot be above the maximum."}
    if row.fixed_dose is None:
        return {}
    if row.max_dose is not None and row.max_dose < row.fixed_dose:
        return {"maxDose": "The maximum cannot be below the fixed dose."}
    if row.min_dose is not None and row.min_dose > (row.range_upper_bound or row.fixed_dose):
        return {"minDose": "The minimum cannot be above the fixed dose."}
    return {}


def _is_empty_band(lower_bound: float | None, upper_bound: float | None) -> bool:
    return upper_bound is not None and upper_bound <= (lower_bound or 0)
