"""Reads HTML from standard input and has WebKitGTK print it, without margins, to the A4 PDF that the argument names.

iOS prints with the same layout engine. It needs a display, such as that of xvfb-run.
"""
import os
import sys

import gi

gi.require_versions({'Gtk': '3.0', 'WebKit2': '4.1'})
from gi.repository import GLib, Gtk, WebKit2


def borderless_a4():
    setup = Gtk.PageSetup()
    setup.set_paper_size(Gtk.PaperSize(name=Gtk.PAPER_NAME_A4))
    for set_margin in (setup.set_left_margin, setup.set_top_margin, setup.set_right_margin, setup.set_bottom_margin):
        set_margin(0, Gtk.Unit.MM)
    return setup


def into_file(path):
    options = Gtk.PrintSettings()
    options.set(Gtk.PRINT_SETTINGS_PRINTER, 'Print to File')
    options.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, 'pdf')
    options.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, GLib.filename_to_uri(os.path.abspath(path)))
    return options


class Printout:
    def __init__(self, html, path):
        self.problem = None
        self.loop = GLib.MainLoop()
        self.page = WebKit2.WebView()
        self.frame = Gtk.OffscreenWindow()
        self.frame.add(self.page)
        self.frame.show_all()

        self.operation = WebKit2.PrintOperation.new(self.page)
        self.operation.set_page_setup(borderless_a4())
        self.operation.set_print_settings(into_file(path))
        self.operation.connect('finished', lambda _operation: self.loop.quit())
        self.operation.connect('failed', lambda _operation, error: self.give_up(error.message))
        self.page.connect('web-process-terminated', lambda _page, reason: self.give_up(f'WebKit ended: {reason}'))
        self.page.connect('load-changed', self.print_when_loaded)
        self.page.load_html(html)

    def print_when_loaded(self, _page, stage):
        if stage == WebKit2.LoadEvent.FINISHED:
            self.operation.print_()

    def give_up(self, problem):
        self.problem = problem
        self.loop.quit()


printout = Printout(sys.stdin.buffer.read().decode(), sys.argv[1])
printout.loop.run()
sys.exit(printout.problem)
