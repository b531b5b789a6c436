<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Inlay</string>

    <string name="widget_wide_label">Wide</string>
    <string name="widget_square_label">Square</string>
    <string name="widget_row_label">Row</string>
    <string name="widget_description">Pick a design or make your own. Resize it as you like.</string>
    <string name="widget_placeholder">Tap to choose a design</string>

    <string name="action_open_app">Open %1$s</string>
    <string name="action_open_calendar">Open calendar</string>
    <string name="action_refresh">Refresh</string>
    <string name="action_run_task">Run %1$s</string>
    <string name="action_edit">Edit widget</string>
    <string name="error_app_missing">That app is no longer installed. Choose another in Inlay.</string>
    <string name="error_calendar_missing">Install a calendar app to use this action.</string>
    <string name="error_automation_app_missing">Install Tasker, MacroDroid or Automate to run tasks.</string>
    <string name="error_tasker_permission_missing">Allow Inlay to run Tasker tasks, in Android’s app permissions.</string>

    <string name="scheduler_channel_name">Live updates</string>
    <string name="scheduler_channel_description">Shown while Inlay keeps widgets on time. Turning it off does not stop the updates.</string>
    <string name="scheduler_notification_title">Keeping your widgets on time</string>
    <string name="scheduler_notification_text">Only while the screen is on</string>
    <string name="scheduler_notification_stop">Stop</string>
    <string name="lock_screen_channel_name">Lock-screen widget</string>
    <string name="launcher_target_description">Shows one of your Inlay designs</string>

    <string name="plugin_title">Set an Inlay variable</string>
    <string name="plugin_name_label">Name</string>
    <string name="plugin_name_hint">steps</string>
    <string name="plugin_name_rule">Use up to %1$d letters, digits or underscores.</string>
    <string name="plugin_name_usage">Show it in a design with {auto.%1$s}</string>
    <string name="plugin_value_label">Value</string>
    <string name="plugin_value_hint">8,412</string>
    <string name="plugin_value_rule">Use at most %1$d characters.</string>
    <string name="plugin_value_usage">Text, or variables from your automation app.</string>
    <string name="plugin_consent">Saving lets %1$s set variables in Inlay.</string>
    <string name="plugin_unknown_caller">the app that opened this screen</string>
    <string name="plugin_save">Save</string>
    <string name="plugin_cancel">Cancel</string>
    <string name="plugin_disabled">Automation is off. Turn it on in Inlay, then come back here to finish this action.</string>
    <string name="plugin_open_settings">Open Inlay</string>
    <string name="plugin_discard_title">Discard your changes?</string>
    <string name="plugin_discard">Discard</string>
    <string name="plugin_keep_editing">Keep editing</string>
</resources>
